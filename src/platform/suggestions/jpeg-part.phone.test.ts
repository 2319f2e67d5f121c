import { convertFormDataAsync } from '../../../node_modules/expo/src/winter/fetch/convertFormData';
import { jpegPart } from './jpeg-part';

test('Expo’s fetch sends the part as a named JPEG with its bytes intact', async () => {
  const parts = new Map([['reference', jpegPart(Uint8Array.of(0xff, 0xd8, 0xff, 0), 'a.jpg')]]);
  const { body } = await convertFormDataAsync(parts as unknown as FormData, 'edge');

  expect(Buffer.from(body).toString('latin1').split('\r\n')).toEqual([
    '--edge',
    'content-disposition: form-data; name="reference"; filename="a.jpg"',
    'content-type: image/jpeg',
    '',
    '\xff\xd8\xff\0',
    '--edge--',
    '',
  ]);
});
