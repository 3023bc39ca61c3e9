import { LOOPBACK_HOST, PROJECT_ID } from '../../../dev/project';
import { assertIndexesDeclared } from '../../support/indexCoverage';
import { stackConfig } from './stack';

/** Covers the app's own queries, which the server tests do not run. */
export default function checkIndexes() {
  return assertIndexesDeclared(`${LOOPBACK_HOST}:${stackConfig.ports.firestore}`, [PROJECT_ID]);
}
