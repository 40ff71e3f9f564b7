import type { StaticScreenProps } from '@react-navigation/native';
import { foldText, issuedRecordSchema } from '@tenon/domain';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OfflineChip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { BackHeader } from '../../components/Header';
import { Footer, Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useMe } from '../../hooks/usePeople';
import { useDevice, useEngine } from '../../hooks/useServices';
import { fetchFile } from '../../infrastructure/fetchFile';
import { selectBooklet } from '../../redux/booklets';
import { RecordSummary } from './RecordSummary';

type Params = { enrollmentId: string };

export function RecordScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const { t } = useTranslation();
  const booklet = useAppSelector((state) => selectBooklet(state, params.enrollmentId));
  return (
    <Screen
      header={<BackHeader title={t('record.title')} trailing={<OfflineChip />} />}
      footer={<Download {...params} />}
    >
      {booklet && <RecordSummary booklet={booklet} />}
    </Screen>
  );
}

function Download({ enrollmentId }: Params): ReactNode {
  const { t } = useTranslation();
  const { api } = useEngine();
  const { downloads, sharePdf } = useDevice();
  const { language } = useLanguage();
  const { displayName } = useMe();

  const { run, busy, failure } = useOnlineAction(async () => {
    const request = { method: 'POST', url: '/record', data: { enrollmentId, language } };
    const { url } = await api.call(request, issuedRecordSchema);
    const name = foldText(`${t('record.title')} ${displayName}`)
      .slice(0, 80)
      .replace(/[^\p{L}\d]+/gu, '-');
    const fileName = `${name}.pdf`;
    await sharePdf(await downloads.save(fileName, await fetchFile(api, url)), fileName);
  });

  const problem = failure === 'no_network' || failure === 'record_not_ready' ? failure : 'other';
  return (
    <Footer>
      {failure && <FieldError message={t(`record.failures.${problem}`)} />}
      <Button icon={DocumentDownload} label={t('record.download')} busy={busy} onPress={run} />
    </Footer>
  );
}
