import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import type { AsyncResult } from '@/hooks/useAsyncResult';
import { useServices } from '@/hooks/useServices';
import { AppError } from '@/models/AppError';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';

interface DecryptedCopy {
  uriResult: AsyncResult<string>;
  reloadCopy: () => void;
  /** For a view that cannot decode the file. It makes `uriResult` fail. */
  reportDecodeError: (cause: unknown) => void;
}

/** Keeps a decrypted copy of the attachment while the component is mounted. */
export function useDecryptedCopy(message: Message<MediaContent>): DecryptedCopy {
  const { attachments } = useAccount();
  const { crashLog } = useServices();
  const [uriResult, setUriResult] = useState<AsyncResult<string>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  const reportError = useCallback(
    (error: unknown) => {
      crashLog.recordError('media.show', error);
      setUriResult({ status: 'failed', error });
    },
    [crashLog],
  );
  const openCopy = useEffectEvent(() => attachments.openAttachment(message));

  useEffect(() => {
    const pendingCopy = openCopy().then((copy) => {
      setUriResult({ status: 'loaded', value: copy.uri });
      return copy;
    }, reportError);
    return () => {
      const release = pendingCopy.then((copy) => copy?.release());
      crashLog.runInBackground('media.releaseCopy', release);
    };
  }, [attemptCount, crashLog, message.id, reportError]);

  return {
    uriResult,
    reloadCopy() {
      setUriResult({ status: 'loading' });
      setAttemptCount(attemptCount + 1);
    },
    reportDecodeError: (cause) =>
      reportError(new AppError('file_unreadable', 'decoding the attachment failed', { cause })),
  };
}
