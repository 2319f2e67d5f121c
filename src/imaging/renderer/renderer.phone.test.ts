import { File, Paths } from 'expo-file-system';
import { NO_ADJUST } from '@/domain/adjust';
import { NO_EDIT, NO_LOOK } from '@/domain/edit';
import { planPicture } from '@/domain/render-plan';
import { incomingFile } from '@/platform/files';
import { meanDeltaE, pixelsOf } from '../../../test/colour';
import { incomingBytes } from '../../../test/hosts';
import { makePhoto } from '../../../test/photos';
import { testRenderer } from '../../../test/renderer';
import { renderer } from '.';

const SIZE = { width: 600, height: 480 };
const look = { ...NO_LOOK, adjust: { ...NO_ADJUST, exposure: -20, warmth: 30, vignette: 40 } };

test.each([
  ['sideways', { orientation: 6 }, NO_EDIT],
  ['mirrored, with a look', { orientation: 7 }, { ...NO_EDIT, look }],
  ['Display P3', { profile: 'p3', backdrop: '#d04020' }, NO_EDIT],
  ['transparent', { format: 'png', backdrop: 'none' }, NO_EDIT],
])('the phone paints a photo that is %s as the browser does', async (name, options, edit) => {
  const bytes = await makePhoto({ ...SIZE, ...options });
  const file = new File(Paths.cache, `${name}.photo`);
  await file.write(new Uint8Array(bytes));
  const plans = [
    { ...planPicture(SIZE, edit, { x: 0.1, y: 0.2, w: 0.6, h: 0.7 }, 160), quality: 95 },
  ];
  const [phone] = await renderer.render(incomingFile(file.uri, name), plans);
  const [browser] = await testRenderer.render(incomingBytes(bytes, name), plans);
  expect(meanDeltaE(await pixelsOf(phone.bytes), await pixelsOf(browser.bytes))).toBeLessThan(1);
});
