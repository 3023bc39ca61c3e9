import type { Profile } from '../../../domain/model/user';
import type { CityName } from '../cityIds';
import type { Appearance } from '../pictures/portraits';

export interface SeedPerson extends Pick<
  Profile,
  'displayName' | 'gender' | 'languages' | 'interests' | 'travelStyle' | 'bio'
> {
  age: number;
  homeCity: CityName;
  appearance: Appearance;
  state: 'pending' | 'approved' | 'verified' | 'admin';
}
