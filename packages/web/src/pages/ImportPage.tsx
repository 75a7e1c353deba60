// The import page: the running upload, the job named in the URL, or the drop zone.

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import ImportStart from '../components/import/ImportStart';
import JobView from '../components/import/JobView';
import UploadProgress from '../components/import/UploadProgress';
import ContentPage from '../components/layout/ContentPage';
import { useUpload } from '../context/uploadContext';
import { getImportJobPath, parseImportJobId } from '../helpers/importJobPath';

export default function ImportPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const urlJobId = parseImportJobId(useLocation().search);
  const { progress, createdJobId, resetUpload } = useUpload();
  const jobId = createdJobId ?? urlJobId;

  // Moves a finished upload's job id into the URL, where it survives a reload.
  useEffect(() => {
    if (createdJobId === urlJobId) {
      resetUpload();
    } else if (createdJobId) {
      navigate(getImportJobPath(createdJobId));
    }
  }, [createdJobId, urlJobId, navigate, resetUpload]);

  return (
    <ContentPage title={t('import.title')} description={t('import.text')}>
      {progress && <UploadProgress {...progress} onCancel={resetUpload} />}
      {!progress && (jobId ? <JobView jobId={jobId} /> : <ImportStart />)}
    </ContentPage>
  );
}
