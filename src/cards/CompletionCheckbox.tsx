import type { ReactElement } from 'react';
import { Checkbox } from '../components';
import { useActionRunner } from '../hooks/useActionRunner';
import { useServices } from '../hooks/useServices';
import type { ObjectHeader } from '../models/records';
import type { Completion } from './rows/RowDefinition';

interface CompletionCheckboxProps {
  object: ObjectHeader;
  completion: Completion;
  label: string;
  onChange?: (isDone: boolean) => void;
}

export function CompletionCheckbox({
  object,
  completion,
  label,
  onChange,
}: CompletionCheckboxProps): ReactElement {
  const { objectService } = useServices();
  const runAction = useActionRunner();

  function saveCompletion(isDone: boolean): void {
    runAction(() =>
      objectService.updateObject(object.id, current =>
        completion.setDone(current, isDone),
      ),
    );
  }

  return (
    <Checkbox
      shape="round"
      label={label}
      isChecked={completion.isDone(object)}
      onChange={onChange ?? saveCompletion}
    />
  );
}
