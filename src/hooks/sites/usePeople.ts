import { siteRoutes, type Person } from '@siteroll/core/contracts/sites';
import { useApiQuery } from '../data/useApiQuery';

const NO_PEOPLE: Person[] = [];

export function usePeople(): Person[] {
  return useApiQuery(siteRoutes.listPeople).data?.items ?? NO_PEOPLE;
}
