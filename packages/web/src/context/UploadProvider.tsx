// Holds the running upload above the router, so that it continues while the
// rider opens another page. Signing out cancels it.

import { useMutation } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useUnloadWarning } from '../hooks/useUnloadWarning';
import { createImportJob } from '../services/imports';
import { subscribeToSession } from '../services/session';
import { UploadContext, type Upload } from './uploadContext';

interface UploadProviderProps {
  children: ReactNode;
}

export default function UploadProvider({
  children,
}: UploadProviderProps): ReactNode {
  const [sentFraction, setSentFraction] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  const { mutate, reset, isPending, variables, data, error } = useMutation({
    mutationFn: (file: File) => {
      abortControllerRef.current = new AbortController();
      setSentFraction(0);
      return createImportJob(file, {
        signal: abortControllerRef.current.signal,
        onProgress: setSentFraction,
      });
    },
  });

  const resetUpload = useCallback(() => {
    reset();
    abortControllerRef.current?.abort();
  }, [reset]);

  useEffect(() => subscribeToSession(resetUpload), [resetUpload]);
  useUnloadWarning(isPending);

  const upload: Upload = {
    progress: isPending ? { file: variables, sentFraction } : null,
    createdJobId: data?.id ?? null,
    error,
    startUpload: mutate,
    resetUpload,
  };
  return <UploadContext value={upload}>{children}</UploadContext>;
}
