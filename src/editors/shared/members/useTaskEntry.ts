import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { MemberSource } from '../../../services/containers/members';

interface TaskEntry {
  inputProps: Omit<TextInputProps, 'style'>;
  hasTitle: boolean;
  submitTitle: () => Promise<void>;
}

/** Binds an input in which Return adds a task and keeps the keyboard open. `addTask` resolves to whether it succeeded. */
export function useTaskEntry(
  addTask: (source: MemberSource) => Promise<boolean>,
): TaskEntry {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const title = text.trim();

  async function submitTitle(): Promise<void> {
    if (title === '') {
      return;
    }
    // The input clears first, because the user types on while the task is stored.
    setText('');
    if (!(await addTask({ kind: 'new', typeId: 'task', title }))) {
      setText(laterText => `${title} ${laterText}`.trimEnd());
    }
  }

  // Leaving the screen must not lose a typed title.
  const submitBeforeLeaving = useEffectEvent(submitTitle);
  useEffect(
    () => navigation.addListener('beforeRemove', () => submitBeforeLeaving()),
    [navigation],
  );

  return {
    inputProps: {
      value: text,
      enterKeyHint: 'next',
      blurOnSubmit: false,
      onChangeText: setText,
      onSubmitEditing: submitTitle,
    },
    hasTitle: title !== '',
    submitTitle,
  };
}
