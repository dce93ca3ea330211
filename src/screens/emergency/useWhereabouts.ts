import { useServices } from '../../context/ServicesContext';
import { universityById } from '../../domain/catalogue';
import type { Area } from '../../domain/emergency/contacts';
import type { Nation, UniversityChoice } from '../../domain/profile';
import { useStoreSelector } from '../../hooks/useStore';

interface Whereabouts {
  university: UniversityChoice | null;
  area: Area;
  homeNation: Nation | null;
}

/** Where the student is, from their profile or from what they chose in Emergency. */
export function useWhereabouts(): Whereabouts {
  const { catalogue } = useServices();
  const profile = useStoreSelector(state => state.profile);
  const chosen = useStoreSelector(state => state.emergency);
  const university = profile ?? chosen.university;
  const nation =
    university && universityById(catalogue, university.universityId)?.nation;
  return {
    university,
    area: chosen.area ?? nation ?? 'uk',
    homeNation: profile?.homeNation ?? null,
  };
}
