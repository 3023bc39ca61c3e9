import type { InfiniteData } from '@tanstack/react-query';

import type { Input, OperationName, Output } from '../../../domain/contract';
import type { Page } from '../../../domain/contract/views';
import { queryClient } from './queryClient';

export type PagedOperationName = {
  [Name in OperationName]: Output<Name> extends Page<unknown> ? Name : never;
}[OperationName];

export type PageItem<Name extends PagedOperationName> =
  Output<Name> extends Page<infer Item> ? Item : never;

// The query key of an operation is `[name, input]`, so `[name]` matches it for every input.

/** Refetches the mounted queries of these operations and marks the others stale. */
export function invalidateOperations(...names: OperationName[]): void {
  for (const name of names) {
    const filters = { queryKey: [name] };
    // Invalidation alone does not restart a first fetch, whose result may predate the change.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }
}

/** Updates every cached result of `name` whose input contains `input`. */
export function updateCachedOutput<Name extends Exclude<OperationName, PagedOperationName>>(
  name: Name,
  input: Partial<Input<Name>>,
  updateOutput: (output: Output<Name>) => Output<Name>,
): void {
  queryClient.setQueriesData<Output<Name>>({ queryKey: [name, input] }, (output?: Output<Name>) =>
    output === undefined ? undefined : updateOutput(output),
  );
}

/** Updates the items of every cached page of `name`. */
export function updateCachedItems<Name extends PagedOperationName>(
  name: Name,
  updateItems: (items: PageItem<Name>[]) => PageItem<Name>[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<PageItem<Name>>>>(
    { queryKey: [name] },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}
