import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { ChatStart } from '../../components/assistant/ChatStart';
import { ExchangeList } from '../../components/assistant/ExchangeList';
import { FailureBanner } from '../../components/assistant/FailureBanner';
import { QuestionBar } from '../../components/assistant/QuestionBar';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import { IconButton, useConfirm } from '../../components/ui';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useChat } from '../../hooks/assistant/useChat';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite } from '../../hooks/sites/useSite';

export function AssistantScreen() {
  const { t } = useTranslation(['assistant', 'common']);
  const site = useSite();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const canAsk = usePermission('assistant', 'write');
  const canDelete = usePermission('assistant', 'delete');
  const {
    history,
    exchanges,
    failure,
    inputText,
    setInputText,
    isAnswering,
    askQuestion,
    stopAnswer,
    clearChat,
  } = useChat();
  const typedQuestion = inputText.trim();

  async function handleClear() {
    const isConfirmed = await confirm({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('common:actions.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearChat().catch(showError);
    }
  }

  const canClear = canDelete && exchanges.length > 0 && !isAnswering;
  return (
    <SiteScreen
      title={t('title')}
      subtitle={t('subtitle', { site: site.name })}
      layout="fixed"
      headerRight={
        canClear && (
          <IconButton
            icon={Eraser}
            label={t('clear.action')}
            onPress={handleClear}
          />
        )
      }
      footer={
        canAsk && (
          <>
            {failure && (
              <FailureBanner
                error={failure.error}
                onRetry={() => askQuestion(typedQuestion || failure.question)}
              />
            )}
            <QuestionBar
              value={inputText}
              isAnswering={isAnswering}
              onChangeText={setInputText}
              onSend={() => askQuestion(typedQuestion)}
              onStop={stopAnswer}
            />
          </>
        )
      }
    >
      {exchanges.length > 0 ? (
        <ExchangeList exchanges={exchanges} onLoadEarlier={history.loadMore} />
      ) : (
        <QueryFallback query={history}>
          <ChatStart onAsk={askQuestion} />
        </QueryFallback>
      )}
    </SiteScreen>
  );
}
