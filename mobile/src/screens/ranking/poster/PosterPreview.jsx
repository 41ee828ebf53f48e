import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Notice, ProgressBar, Text, Wreath } from '../../../components/index.js';
import { useServices } from '../../../services/context.js';
import { space } from '../../../theme/index.js';
import { pixels, POSTER_WIDTH } from './measures.js';
import { Poster } from './Poster.jsx';
import { usePosterPicture } from './usePosterPicture.js';

const MIME_TYPE = 'image/jpeg';
/** What the sheet's header and controls, and a phone's bars, take of the window's height. */
const SHEET_CHROME = 330;

/** Makes one poster out of sight, shows the very picture that will be sent, and shares it. */
export function PosterPreview({ rows, duelCount, onRetry }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const height = Math.max(200, useWindowDimensions().height - SHEET_CHROME);
  const { posterRef, ratios, onCoverSettled, awaited, missing, base64, hasFailed } =
    usePosterPicture(rows);
  const [sending, setSending] = useState('idle');
  const [isPreviewLoaded, setPreviewLoaded] = useState(false);
  const count = rows.length;
  const progress = t('top.poster.gathering', { done: count - awaited, total: count });
  const retry = { label: t('common.retry'), onPress: onRetry };

  async function share() {
    setSending('busy');
    try {
      await sharing.share({ name: `laurel-top-${count}.jpg`, mimeType: MIME_TYPE, base64 });
      setSending('idle');
    } catch {
      setSending('failed');
    }
  }

  return (
    <>
      <View style={[styles.stage, { height }]}>
        {base64 && (
          <Image
            source={`data:${MIME_TYPE};base64,${base64}`}
            contentFit="contain"
            cachePolicy="none"
            accessible
            accessibilityLabel={t('top.poster.preview', { count, name: rows[0].game.name })}
            onLoad={() => setPreviewLoaded(true)}
            style={styles.picture}
          />
        )}
        {!isPreviewLoaded && !hasFailed && (
          <View style={styles.waiting}>
            <Wreath size={96} icon="image-outline" />
            <ProgressBar value={count - awaited} max={count} label={progress} />
            <Text preset="caption" tone="muted" center>
              {progress}
            </Text>
          </View>
        )}
        {hasFailed && <Notice kind="error" message={t('top.poster.failed')} action={retry} />}
        {base64 && missing > 0 && (
          <Notice
            kind="warning"
            message={t('top.poster.missing', { count: missing })}
            action={retry}
          />
        )}
        {sending === 'failed' && <Notice kind="error" message={t('top.poster.shareFailed')} />}
      </View>
      <Button
        icon="share-variant"
        label={t('top.poster.send')}
        disabled={!base64}
        busy={sending === 'busy'}
        onPress={share}
      />
      <View aria-hidden style={styles.outOfSight}>
        <Poster
          ref={posterRef}
          rows={rows}
          duelCount={duelCount}
          ratios={ratios}
          onCoverSettled={onCoverSettled}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', gap: space.md },
  picture: { flex: 1 },
  waiting: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '15%',
    right: '15%',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.md,
  },
  // Above and to the left, where it gives the sheet nothing more to scroll to.
  outOfSight: { position: 'absolute', bottom: '100%', right: '100%', width: pixels(POSTER_WIDTH) },
});
