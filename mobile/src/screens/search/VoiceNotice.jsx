import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.js';

/** Why voice search gave nothing, and what to do about it. */
export function VoiceNotice({ voice: { problem, start, openSettings }, style }) {
  const { t } = useTranslation();
  const actions = {
    silent: { label: t('common.retry'), onPress: start },
    denied: openSettings && { label: t('search.voice.settings'), onPress: openSettings },
  };
  return (
    <Notice
      kind={problem === 'silent' ? 'info' : 'warning'}
      icon={problem === 'silent' ? 'microphone' : 'microphone-off'}
      message={t(`search.voice.problems.${problem}`)}
      action={actions[problem]}
      style={style}
    />
  );
}
