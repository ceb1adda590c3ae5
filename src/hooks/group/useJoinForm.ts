import { useEffect, useEffectEvent, useState } from 'react';
import { displayNameSchema } from '../../../contracts/groups';
import { useGroupClient, useGroupState } from '../../context/GroupSessionContext';
import { POLL_INTERVAL_MS } from '../../services/group/groupApi';
import type { JoinRequest } from '../../services/group/groupClient';
import { parseCodeInput } from '../../services/group/groupCode';
import { parseInviteLink } from '../../services/group/inviteLink';
import { useIsScreenVisible } from '../common/useIsScreenVisible';

interface JoinForm extends JoinRequest {
  isNameInvalid: boolean;
  isCodeInvalid: boolean;
  /** `retrying` lasts from the first failure until a join succeeds or a field changes. */
  status: 'editing' | 'joining' | 'retrying';
  changeName(displayName: string): void;
  changeCode(code: string): void;
  submitForm(): void;
  cancelJoin(): void;
}

/** Copies each `invitedCode` into the form and then calls `onInviteHandled`. */
export function useJoinForm(
  invitedCode: string | undefined,
  onInviteHandled: () => void,
): JoinForm {
  const { joinGroup, leaveGroup } = useGroupClient();
  const { record, sessionState } = useGroupState();
  const isVisible = useIsScreenVisible();
  const [values, setValues] = useState({ displayName: record.lastDisplayName, code: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [attempt, setAttempt] = useState<{ request: JoinRequest; isRetry: boolean } | null>(null);
  const displayName = displayNameSchema.safeParse(values.displayName).data;
  const code = parseCodeInput(values.code);
  const failedRequest = sessionState === 'error' ? attempt?.request : undefined;

  function cancelJoin(): void {
    if (attempt) {
      setAttempt(null);
      void leaveGroup();
    }
  }

  function changeValues(changes: Partial<JoinRequest>): void {
    cancelJoin();
    setValues(current => ({ ...current, ...changes }));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (displayName && code) {
      setAttempt({ request: { code, displayName }, isRetry: false });
      void joinGroup({ code, displayName });
    }
  }

  const applyInvite = useEffectEvent(() => {
    if (invitedCode) {
      changeValues({ code: invitedCode });
      onInviteHandled();
    }
  });
  useEffect(() => applyInvite(), [invitedCode]);

  useEffect(() => {
    if (!failedRequest || !isVisible) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setAttempt({ request: failedRequest, isRetry: true });
      void joinGroup(failedRequest);
    }, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [attempt, failedRequest, isVisible, joinGroup]);

  const attemptStatus = failedRequest || attempt?.isRetry ? 'retrying' : 'joining';
  return {
    ...values,
    isNameInvalid: isSubmitted && !displayName,
    isCodeInvalid: isSubmitted && !code,
    status: attempt ? attemptStatus : 'editing',
    changeName: text => changeValues({ displayName: text }),
    changeCode: text => changeValues({ code: parseInviteLink(text) ?? text }),
    submitForm,
    cancelJoin,
  };
}
