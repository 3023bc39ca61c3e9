import {
  adminContract,
  type AdminOperationName,
  type Input,
  type MemberOperationName,
  type Output,
} from '../../domain/contract';
import type { Role } from '../../domain/model/user';
import { routeAdminRequest, routeMemberRequest } from '../../functions/src/api/router';
import type { ServerContext } from '../../functions/src/core/context';

/** Calls the server's router in process as one user, with all of its checks and no HTTP. */
export interface Actor {
  id: string;
  call<Name extends MemberOperationName | AdminOperationName>(
    operation: Name,
    input: Input<Name>,
  ): Promise<Output<Name>>;
}

/** `role` is the token's claim. Each call uses the current value of `server.now`. */
export function createActor(server: ServerContext, uid: string, role: Role = 'member'): Actor {
  return {
    id: uid,
    async call(operation, input) {
      const routeRequest = operation in adminContract ? routeAdminRequest : routeMemberRequest;
      const output = await routeRequest({ ...server }, { uid, role }, { operation, input });
      return output as Output<typeof operation>;
    },
  };
}
