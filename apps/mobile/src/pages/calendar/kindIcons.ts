import type { HighlightKind } from '@tenon/domain';
import type { Icon } from 'iconsax-react-nativejs';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import { placeIcons } from '../../theme/placeIcons';

export const kindIcons: Record<HighlightKind, Icon> = { ...placeIcons, exam: Edit2, other: Flag };
