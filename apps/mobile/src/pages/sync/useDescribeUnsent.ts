import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/usePeople';
import { useEngine } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { UnsentItem } from '../../redux/attention';
import { selectActivityView } from '../../redux/booklets';
import { placeIcons } from '../../theme/placeIcons';
import { useDatedTitle } from '../activities/useDatedTitle';
import type { Heading } from './CardHeading';
import { contentOf, excerpt } from './content';

const marks = {
  activity: { icon: DocumentText, tone: 'other' },
  rating: { icon: MedalStar, tone: 'done' },
  message: { icon: Messages2, tone: 'other' },
} as const;

/** Names unsent work as its author thinks of it: "Follow-up point · due 5 Jan", "Draft with 1 photo · 09:31". */
export function useDescribeUnsent(): (item: UnsentItem) => Heading {
  const { t } = useTranslation();
  const { store } = useEngine();
  const { role } = useMe();
  const dates = useDates();
  const datedTitle = useDatedTitle();
  const today = useToday();

  function summarize(item: UnsentItem): string {
    const [first] = item;
    if (first.entity === 'message') return t('unsent.quoted', { text: excerpt(first.payload.body) });
    if (first.entity === 'rating') return t('unsent.kinds.rating');
    const actions = item.flatMap((change) => (change.entity === 'activity' ? change.payload.action : []));
    const kind = t(`unsent.kinds.${actions.findLast((action) => action !== 'save') ?? 'save'}`);
    const count = contentOf(item, t).filter(({ type, answer }) => type === 'photo' && answer).length;
    return count > 0 ? t('unsent.withPhotos', { kind, count }) : kind;
  }

  return (item) => {
    const { entity, recordId, subject, createdAt } = item.at(-1)!;
    const view = selectActivityView(store.getState(), recordId);
    const place = view?.template.place;
    const when = dates.dayOf(createdAt) === today ? dates.time(createdAt) : dates.dayAndTime(createdAt);
    const whose = role !== 'apprentice' && (subject.apprenticeName || t('common.deletedUser'));
    return {
      ...(place ? { icon: placeIcons[place], tone: place } : marks[entity]),
      title: view
        ? datedTitle(subject.title, view.activity.dueDate)
        : subject.title || t('unsent.kinds.message'),
      caption: [whose, summarize(item), when].filter(Boolean).join(' · '),
    };
  };
}
