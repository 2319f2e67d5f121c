import type { HonoRequest } from 'hono';
import { MAX_INSTRUCTION_LENGTH } from '../src/contract/suggestions';
import { Failure } from './failure';

export interface Upload {
  reference: Buffer;
  candidate: Buffer;
  instruction: string;
}

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

async function jpegPart(form: FormData, name: string): Promise<Buffer> {
  const [part, ...more] = form.getAll(name);
  if (part === undefined || typeof part === 'string' || more.length > 0) {
    throw new Failure(400, `Send one file as the part "${name}".`);
  }
  const bytes = Buffer.from(await part.arrayBuffer());
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new Failure(415, `The part "${name}" is not a JPEG.`);
  }
  return bytes;
}

export async function readUpload(request: HonoRequest): Promise<Upload> {
  // Hono's own readers keep copies of the body for as long as the model takes to answer.
  const form = await request.raw.formData().catch(() => {
    throw new Failure(400, 'Send the request as multipart/form-data.');
  });
  const instruction = form.get('instruction') ?? '';
  if (typeof instruction !== 'string' || instruction.length > MAX_INSTRUCTION_LENGTH) {
    throw new Failure(
      400,
      `The part "instruction" must be text of at most ${MAX_INSTRUCTION_LENGTH} characters.`,
    );
  }
  return {
    reference: await jpegPart(form, 'reference'),
    candidate: await jpegPart(form, 'candidate'),
    instruction,
  };
}
