// Opens a page of the website in the system browser.

import { useServices } from '../context/ServicesContext';
import { reportError } from '../store/thunks/failures';
import { useAppDispatch } from './useAppStore';

export function useOpenWebsite(): (path: string) => void {
  const dispatch = useAppDispatch();
  const { buildInfo, deepLinks } = useServices();
  return path => {
    deepLinks
      .openUrl(buildInfo.serverUrl + path)
      .catch(error => dispatch(reportError(error)));
  };
}
