import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Sop, SopStep } from '@siteroll/core/contracts/sops';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordHeading } from '../../components/site/RecordHeading';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { SopProgress } from '../../components/sops/SopProgress';
import { StepCard } from '../../components/sops/StepCard';
import { Button, ButtonRow } from '../../components/ui';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { useSopActions } from '../../hooks/sops/useSopActions';
import { useSopProgress } from '../../hooks/sops/useSopProgress';
import { useSop } from '../../hooks/sops/useSops';
import { formatShortDay, joinDetails } from '../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { replaceWithMarkups } from '../../services/photos/replaceWithMarkups';
import { spacing } from '../../theme';

function SopDetail({ sop }: { sop: LocalRecord<Sop> }) {
  const { t } = useTranslation('sops');
  const navigation = useAppNavigation();
  const { timeZone } = useSite();
  const today = useToday();
  const { deleteSop } = useSopActions();
  const {
    checkedCount,
    nextStep,
    isStepChecked,
    setStepChecked,
    resetProgress,
  } = useSopProgress(sop);
  const listRef = useRef<FlashListRef<SopStep>>(null);
  const steps = replaceWithMarkups(sop.steps, sop.markupIdsByPhotoId);
  const subtitle = joinDetails([
    t('stepCount', { count: steps.length }),
    t('updated', {
      date: formatShortDay(getCalendarDate(sop.updatedAt, timeZone), today),
    }),
  ]);

  function completeStep(step: SopStep) {
    setStepChecked(step.id, true);
    const index = steps.findIndex(
      ({ id }) => id !== step.id && !isStepChecked(id),
    );
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, animated: true });
    }
  }

  return (
    <SiteScreen
      title={t('detailTitle')}
      layout="fixed"
      headerRight={
        <RecordHeaderActions
          module="sops"
          name={sop.title}
          message={t('deleteMessage')}
          onEdit={() => navigation.navigate('SopEdit', { id: sop.id })}
          onDelete={() => deleteSop(sop)}
        />
      }
      footer={
        <>
          <SopProgress checkedCount={checkedCount} stepCount={steps.length} />
          <ButtonRow>
            {checkedCount > 0 && (
              <Button
                variant="secondary"
                icon={RotateCcw}
                label={t('progress.reset')}
                onPress={resetProgress}
              />
            )}
            {nextStep && (
              <Button
                label={t('progress.checkNext', {
                  number: sop.steps.indexOf(nextStep) + 1,
                })}
                onPress={() => completeStep(nextStep)}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <FlashList
        ref={listRef}
        data={steps}
        keyExtractor={step => step.id}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <RecordHeading
            title={sop.title}
            subtitle={subtitle}
            syncState={sop.syncState}
          />
        }
        renderItem={({ item: step, index }) => (
          <StepCard
            step={step}
            number={index + 1}
            isChecked={isStepChecked(step.id)}
            isNext={step.id === nextStep?.id}
            onChange={isChecked => setStepChecked(step.id, isChecked)}
          />
        )}
      />
    </SiteScreen>
  );
}

export function SopDetailScreen({ route }: ScreenProps<'SopDetail'>) {
  const { t } = useTranslation('sops');
  const query = useSop(route.params.id);
  return (
    <RecordLoader query={query} title={t('detailTitle')}>
      {sop => <SopDetail sop={sop} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
