import type { Place } from '@tenon/domain';
import type { Icon } from 'iconsax-react-nativejs';
import Building from 'iconsax-react-nativejs/dist/esm/Building';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';

export const placeIcons: Record<Place, Icon> = { company: Building, center: Teacher };
