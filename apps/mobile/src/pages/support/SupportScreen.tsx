import { colors } from '@tenon/brand';
import type { Organization } from '@tenon/domain';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useAccount, useDevice } from '../../hooks/useServices';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { WebPage } = useDevice();
  const { language } = useLanguage();
  const organization = useAppSelector(({ cache }) => cache.organization);
  const offline = useAppSelector(({ syncStatus }) => syncStatus.offline);
  const [page, setPage] = useState<'awaited' | 'shown' | 'failed'>('awaited');
  const reachable = organization !== null && (page === 'shown' || (page === 'awaited' && !offline));
  const phone = organization?.contactPhone;

  function retry(): void {
    setPage('awaited');
    void sync.now();
  }

  return (
    <Screen
      scroll={!reachable}
      header={<BackHeader title={t('support.title')} caption={organization?.name} />}
    >
      {reachable ? (
        <>
          <WebPage
            url={supportAddress(organization, language)}
            title={t('support.title')}
            onLoad={() => setPage('shown')}
            onError={() => setPage('failed')}
          />
          {page === 'awaited' && (
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.canvas }]}>
              <LoadingState />
            </View>
          )}
        </>
      ) : (
        <EmptyState
          icon={CloudCross}
          tone="other"
          title={t('support.offline')}
          hint={phone ? t('support.call', { phone }) : t('support.offlineHint')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </Screen>
  );
}

/** The server's own page follows the app's language. A center's address is left as it is. */
function supportAddress({ id, supportUrl }: Organization, language: string): string {
  return supportUrl.endsWith(`/support/${id}`) ? `${supportUrl}?lang=${language}` : supportUrl;
}
