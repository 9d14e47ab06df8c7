import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/QueryState';
import type { FileJobView, FileVersion } from '../protocol/types.gen';
import { MediaFrame, MediaSpinner } from './MediaFrame';
import { usePageImage } from './useJobOutput';
import { ZoomableImage } from './ZoomableImage';

interface PageImageProps {
  job: FileJobView;
  pageIndex: number;
  version: FileVersion;
}

export function PageImage({ job, pageIndex, version }: PageImageProps) {
  const { t } = useTranslation();
  // Both versions load together, so that switching between them is immediate.
  const queries = {
    translated: usePageImage(job, pageIndex, 'translated'),
    original: usePageImage(job, pageIndex, 'original'),
  };
  return (
    <MediaFrame>
      <QueryState query={queries[version]} skeleton={<MediaSpinner />}>
        {uri => <ZoomableImage key={pageIndex} uri={uri} label={t(`files.picture.${version}`)} />}
      </QueryState>
    </MediaFrame>
  );
}
