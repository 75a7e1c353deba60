// Takes a dropped or picked file and starts its upload, or says what is wrong.

import clsx from 'clsx';
import { Upload } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useDropzone } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { useUpload } from '../../context/uploadContext';
import { IS_TOUCH_DEVICE } from '../../helpers/device';
import { getUploadErrorKey } from '../../helpers/errorMessages';
import {
  findSelectionError,
  type SelectionError,
} from '../../helpers/importFiles';
import { parseTileScene } from '../../helpers/tileScene';
import { useImportLimits } from '../../hooks/useImportLimits';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import TileDrawing from '../tiles/TileDrawing';
import styles from './FileDropZone.module.css';

const IDLE_SCENE = parseTileScene(`
  .oo?.
  o##?.
  .##oo
`);
const DRAG_SCENE = parseTileScene(`
  .##+.
  o##+.
  .###o
`);

export default function FileDropZone(): ReactNode {
  const { t } = useTranslation();
  const limits = useImportLimits();
  const { error, startUpload, resetUpload } = useUpload();
  const [selectionError, setSelectionError] = useState<SelectionError | null>(
    null
  );

  function handleDrop(files: File[]): void {
    const foundError = findSelectionError(files);
    setSelectionError(foundError);
    if (foundError) {
      resetUpload();
    } else {
      startUpload(files[0]);
    }
  }

  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    onDrop: handleDrop,
    noClick: true,
    noKeyboard: true,
  });

  return (
    <Card className={styles.card}>
      {selectionError && (
        <Notice tone="danger">
          {t(`import.errors.${selectionError}`, limits)}
        </Notice>
      )}
      {error && <Notice tone="danger">{t(getUploadErrorKey(error))}</Notice>}
      <div
        {...getRootProps({
          className: clsx(styles.zone, isDragActive && styles.active),
        })}
      >
        <input {...getInputProps({ multiple: false, 'aria-hidden': true })} />
        <div className={styles.drawing}>
          <TileDrawing scene={isDragActive ? DRAG_SCENE : IDLE_SCENE} />
        </div>
        <h2>
          {t(IS_TOUCH_DEVICE ? 'import.drop.touchTitle' : 'import.drop.title')}
        </h2>
        <Button icon={Upload} onClick={open}>
          {t('import.drop.choose')}
        </Button>
        <small>{t('import.drop.limits', limits)}</small>
      </div>
    </Card>
  );
}
