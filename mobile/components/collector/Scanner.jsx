import { readHandoverPayload } from '@greenstoop/core/pickup-handover.js';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { definePermission } from '../../services/permissions';
import { prepareQrDecoder } from '../../services/qrDecoder';
import { radius, space, themedStyles } from '../../styles/theme';
import { Column, Fact, IconButton } from '../ui';

const QR_ONLY = { barcodeTypes: ['qr'] };

const mayScan = definePermission({
  read: Camera.getCameraPermissionsAsync,
  request: Camera.requestCameraPermissionsAsync,
});

async function prepareCamera() {
  const [isAllowed] = await Promise.all([mayScan(), prepareQrDecoder()]);
  if (!isAllowed) throw new Error('The camera was refused');
}

// A camera reports the same QR many times a second; `onCode` is called once.
export default function Scanner({ jobId, onCode, onUnavailable }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isReady, setReady] = useState(false);
  const [hasTorch, setTorch] = useState(false);
  const [mistake, setMistake] = useState(null);
  const isDone = useRef(false);

  useEffect(() => {
    prepareCamera().then(() => setReady(true), onUnavailable);
  }, [onUnavailable]);

  function read({ data }) {
    const { value, error } = readHandoverPayload(data, jobId);
    if (error) return setMistake(error);
    if (isDone.current) return;
    isDone.current = true;
    onCode(value);
  }

  return (
    <Column>
      <View style={styles.window}>
        {isReady && (
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={hasTorch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={read}
            onMountError={onUnavailable}
          />
        )}
        <View style={styles.target} />
        <IconButton
          icon={hasTorch ? 'flashlight-off' : 'flashlight'}
          variant="highlight"
          label={t(hasTorch ? 'collector.code.torchOff' : 'collector.code.torchOn')}
          style={styles.torch}
          onPress={() => setTorch(!hasTorch)}
        />
      </View>
      <Fact
        role="status"
        icon={mistake ? 'alert-circle-outline' : 'qrcode-scan'}
        color={mistake ? 'danger' : 'muted'}
        text={t(`collector.code.${mistake ?? 'aim'}`)}
      />
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.scrim,
  },
  target: { width: 200, height: 200, borderWidth: 3, borderRadius: radius.lg, borderColor: colors.highlight },
  torch: { position: 'absolute', bottom: space.md, end: space.md },
}));
