import { listQuerySchema, type ListQuery } from '@tenon/domain';
import { useSearchParams } from 'react-router';

export type ListParams<Filter extends string = never> = ListQuery & { sort?: string } & {
  [Name in Filter]?: string;
};

export interface ListState<Filter extends string = never> {
  /** Ready to be a list route's query string. */
  params: ListParams<Filter>;
  /** Any change but the page's goes back to the first page. `undefined` clears a filter. */
  update(changes: Partial<ListParams<Filter>>, options?: { replace: boolean }): void;
  /** Whether a search or a filter hides some rows. */
  narrowed: boolean;
  showAll(): void;
}

interface ListOptions<Filter> extends Partial<Pick<ListParams, 'sort' | 'order' | 'pageSize'>> {
  filters?: readonly Filter[];
}

export function listParamsIn<Filter extends string>(
  address: URLSearchParams,
  { filters = [], ...defaults }: ListOptions<Filter>,
): ListParams<Filter> {
  const initial = { pageSize: 25, ...defaults };
  const query =
    listQuerySchema.safeParse({ ...initial, ...Object.fromEntries(address) }).data ??
    listQuerySchema.parse(initial);
  const chosen = Object.fromEntries(filters.map((name) => [name, address.get(name) ?? undefined]));
  return { ...query, sort: address.get('sort') ?? defaults.sort, ...chosen } as ListParams<Filter>;
}

/** A list's page, order, search and filters, kept in the address. */
export function useListState<Filter extends string = never>(
  options: ListOptions<Filter> = {},
): ListState<Filter> {
  const [address, setAddress] = useSearchParams();
  const narrowing = ['search', ...(options.filters ?? [])];

  function update(changes: object, { replace } = { replace: !('page' in changes) }): void {
    // The browser's address is ahead of React's when two changes come in a row.
    const next = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries({ page: undefined, ...changes })) {
      if (value) next.set(name, String(value));
      else next.delete(name);
    }
    setAddress(next, { replace, preventScrollReset: true });
  }

  return {
    params: listParamsIn(address, options),
    update,
    narrowed: narrowing.some((name) => address.has(name)),
    showAll: () => update(Object.fromEntries(narrowing.map((name) => [name, undefined]))),
  };
}
