import { sizes } from '@tenon/brand';
import { skillProgressOf, type Skill } from '@tenon/domain';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen, useScrollProps } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Booklet } from '../../redux/booklets';
import { blocksOf, selectLatestRatings } from '../../redux/skills';
import { BlockHeader } from './BlockHeader';
import type { Line } from './outline';
import { RatingSheet } from './RatingSheet';
import { SkillRow } from './SkillRow';
import { SkillsOverview } from './SkillsOverview';
import { noFilter, useOutline } from './useOutline';

export function SkillsScreen({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const empty = blocksOf(booklet.framework).length === 0;
  return (
    <Screen
      refreshable
      scroll={empty}
      header={<TabHeader title={t('shell.tabs.Skills')} caption={booklet.framework?.title} />}
    >
      {empty ? (
        <EmptyState icon={MedalStar} title={t('skills.none.title')} hint={t('skills.none.hint')} />
      ) : (
        <SkillList booklet={booklet} />
      )}
    </Screen>
  );
}

function SkillList({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps({ gap: 0 });
  const blocks = blocksOf(booklet.framework);
  const latest = useAppSelector((state) => selectLatestRatings(state, booklet.enrollment.id));
  const { lines, filter, setFilter, setOpen } = useOutline(blocks, latest);
  const [tapped, setTapped] = useState<Skill>();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const whyEmpty = filter.search ? 'noMatch' : 'allRated';

  function renderLine({ item: line }: { item: Line }): ReactElement {
    if ('skill' in line) {
      return (
        <SkillRow
          {...latest.get(line.key)}
          skill={line.skill}
          last={line.last}
          width={width - 2 * sizes.gutter}
          onPress={setTapped}
        />
      );
    }
    const { block, number, open } = line;
    const { done } = skillProgressOf([block], latest);
    return <BlockHeader block={block} number={number} open={open} acquired={done} onToggle={setOpen} />;
  }

  return (
    <>
      <FlatList
        {...scrollProps}
        data={lines}
        renderItem={renderLine}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onScrollBeginDrag={Keyboard.dismiss}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={7}
        ListHeaderComponent={
          <SkillsOverview progress={skillProgressOf(blocks, latest)} filter={filter} onFilter={setFilter} />
        }
        ListEmptyComponent={
          <EmptyState
            icon={filter.search ? SearchNormal1 : MedalStar}
            title={t(`skills.${whyEmpty}.title`)}
            hint={t(`skills.${whyEmpty}.hint`)}
            action={{ label: t('skills.showAll'), onPress: () => setFilter(noFilter) }}
          />
        }
      />
      {tapped && (
        <RatingSheet
          booklet={booklet}
          first={tapped}
          listed={lines.flatMap((line) =>
            'skill' in line && line.skill.blockId === tapped.blockId ? line.skill : [],
          )}
          onClose={() => setTapped(undefined)}
        />
      )}
    </>
  );
}
