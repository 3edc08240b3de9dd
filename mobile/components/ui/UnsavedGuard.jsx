import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

// Asks before Back, a swipe or a link throws away a form's changes. `save` is the form's action.
export function UnsavedGuard({ isChanged, save, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ exit, answer }, setQuestion] = useState({});
  usePreventRemove(isChanged && !save.isBusy && !save.isDone, ({ data }) =>
    setQuestion({ exit: data.action }),
  );

  async function leave() {
    if (answer !== 'discard') return;
    await onDiscard?.();
    navigation.dispatch(exit);
  }

  return (
    <ConfirmSheet
      danger
      visible={Boolean(exit) && !answer}
      title={t('common.unsaved.title')}
      text={t('common.unsaved.text')}
      confirmTitle={t('common.unsaved.discard')}
      cancelTitle={t('common.unsaved.keep')}
      needsNetwork={false}
      onConfirm={() => setQuestion({ exit, answer: 'discard' })}
      onClose={() => setQuestion({})}
      onHidden={leave}
    />
  );
}
