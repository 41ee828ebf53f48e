import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/context.js';

const PROBLEMS = ['silent', 'denied', 'offline', 'unavailable'];

/** Voice search. Leaving the screen always frees the microphone. */
export function useVoice(onWords) {
  const { i18n } = useTranslation();
  const { speech } = useServices();
  const [status, setStatus] = useState('idle');
  const attempt = useRef(null);

  const stop = useCallback(() => {
    attempt.current?.abort();
    setStatus('idle');
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function start() {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    Keyboard.dismiss();
    setStatus('waiting');
    function hear(words) {
      setStatus('hearing');
      onWords(words);
    }
    const outcome = await speech
      .listen({ locale: i18n.language, onWords: hear, signal })
      .catch(() => 'unavailable');
    if (!signal.aborted) setStatus(outcome);
  }

  return {
    isListening: status === 'waiting' || status === 'hearing',
    isWaitingForWords: status === 'waiting',
    problem: PROBLEMS.includes(status) ? status : null,
    start,
    stop,
    openSettings: speech.openSettings,
  };
}
