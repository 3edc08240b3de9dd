import { limits } from '@greenstoop/core/limits.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { useDraft } from '../../hooks/useDraft';
import { impactRecord } from '../../services/api/impact';
import { createPost } from '../../services/api/posts';
import { Button, Card, Header, Screen, SwitchRow, TextField } from '../ui';
import { PhotoPicker } from '../ui/PhotoPicker';
import { ImpactCard } from './ImpactCard';

export default function NewPostScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  // Coming from Impact brings the card, whatever a saved draft says.
  const [isSharing, setSharing] = useState(Boolean(useLocalSearchParams().impact));
  const impact = useRecord(impactRecord, { enabled: role === 'resident' }).data;
  const { draft, update, send, isReady } = useDraft('post', {
    text: '',
    photos: [],
    includeImpact: false,
  });
  const publish = useAction((post) => send((options) => createPost(post, options)), {
    success: t('feed.new.done'),
    onSuccess: () => router.dismissTo('/feed'),
  });

  const hasImpact = impact?.kg > 0;
  const wantsImpact = isSharing || draft.includeImpact;
  const post = {
    text: draft.text.trim(),
    photoId: draft.photos[0]?.id,
    includeImpact: impact ? hasImpact && wantsImpact : isSharing,
  };

  function chooseImpact(includeImpact) {
    setSharing(false);
    update({ includeImpact });
  }

  return (
    <Screen
      header={<Header title={t('feed.new.title')} subtitle={t('feed.new.audience')} />}
      footer={
        <Button
          title={t('feed.new.publish')}
          disabled={!Object.values(post).some(Boolean)}
          busy={publish.isBusy}
          needsNetwork
          onPress={() => publish.run(post)}
        />
      }
    >
      {isReady && (
        <>
          <TextField
            multiline
            label={t('feed.new.text')}
            placeholder={t('feed.new.placeholder')}
            hint={t('feed.new.length', { length: draft.text.length, max: limits.post })}
            maxLength={limits.post}
            value={draft.text}
            onChangeText={(text) => update({ text })}
          />
          <PhotoPicker
            optional
            label={t('common.photo.name')}
            photos={draft.photos}
            onChange={(photos) => update({ photos })}
          />
          {hasImpact && (
            <Card gap="sm">
              <SwitchRow
                icon="leaf"
                title={t('feed.new.impact')}
                value={wantsImpact}
                onChange={chooseImpact}
              />
              {wantsImpact && <ImpactCard impact={impact} />}
            </Card>
          )}
        </>
      )}
    </Screen>
  );
}
