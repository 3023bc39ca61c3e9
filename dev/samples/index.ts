import { adminContract } from '../../domain/contract';
import type { ServerContext } from '../../functions/src/core/context';
import { createMember } from '../seed/factories';
import { ADMIN_READ_SAMPLES, ADMIN_WRITE_SAMPLES } from './adminSamples';
import { MEMBER_READ_SAMPLES } from './memberReads';
import { MEMBER_WRITE_SAMPLES } from './memberWrites';
import type { SampleName, Samples } from './Samples';

const READ_SAMPLES = { ...MEMBER_READ_SAMPLES, ...ADMIN_READ_SAMPLES };
const WRITE_SAMPLES = { ...MEMBER_WRITE_SAMPLES, ...ADMIN_WRITE_SAMPLES };

/** The type check fails here when an operation has no sample. */
export const SAMPLES: Samples = { ...READ_SAMPLES, ...WRITE_SAMPLES };

export const READ_OPERATIONS = Object.keys(READ_SAMPLES) as SampleName[];
export const WRITE_OPERATIONS = Object.keys(WRITE_SAMPLES) as SampleName[];

/** Creates a new caller with the role that `name` needs, and a valid input for them. */
export async function prepareSampleCall(server: ServerContext, name: SampleName) {
  const [caller, other] = await Promise.all([
    createMember(server, { role: name in adminContract ? 'admin' : 'member' }),
    createMember(server),
  ]);
  return { caller, other, input: await SAMPLES[name]({ server, caller, other }) };
}
