import { isBlank } from '@greenstoop/core/blank-text.js';
import { limits } from '@greenstoop/core/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { editProfile } from '../../services/api/profile';
import { goBack } from '../../utils/navigation';
import { Avatar, Button, Card, Column, Header, Row, Screen, TextField, UnsavedGuard } from '../ui';
import { usePhotoUpload } from '../ui/PhotoPicker';

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const [name, setName] = useState(user.name);
  const save = useAction(editProfile, { success: t('common.saved'), onSuccess: goBack });
  const setPhoto = useAction((avatarPhotoId) => editProfile({ avatarPhotoId }), {
    success: t('common.saved'),
  });
  const upload = usePhotoUpload((photo) => setPhoto.run(photo.id));
  const isMissing = isBlank(name);

  return (
    <Screen
      header={<Header title={t('profile.edit.title')} />}
      footer={
        <Button
          title={t('common.save')}
          disabled={isMissing || upload.isBusy}
          busy={save.isBusy}
          needsNetwork
          onPress={() => save.run({ name })}
        />
      }
    >
      <Card gap="lg">
        <Column align="center">
          <Avatar name={user.name} url={user.avatarUrl} size={112} />
          <Row gap="sm" justify="center" wrap>
            <Button
              small
              variant="tinted"
              icon="camera-outline"
              title={t(user.avatarUrl ? 'profile.edit.changePhoto' : 'common.photo.add')}
              busy={upload.isBusy || setPhoto.isBusy}
              needsNetwork
              onPress={upload.start}
            />
            {user.avatarUrl && (
              <Button
                small
                variant="dangerPlain"
                title={t('profile.edit.removePhoto')}
                needsNetwork
                onPress={() => setPhoto.run(null)}
              />
            )}
          </Row>
        </Column>
        <TextField
          label={t('account.role.name')}
          hint={t('profile.edit.audience')}
          error={isMissing && t('account.role.nameMissing')}
          autoComplete="name"
          maxLength={limits.name}
          value={name}
          onChangeText={setName}
        />
      </Card>
      {upload.sheet}
      <UnsavedGuard isChanged={name.trim() !== user.name} save={save} />
    </Screen>
  );
}
