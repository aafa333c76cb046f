import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import type { TextLink } from '@/models/links';

export function useOpenLink(): (link: TextLink) => void {
  const { linkOpener } = useServices().adapters;
  const runTask = useRunTask();
  return ({ url }) => runTask('messages.openLink', linkOpener.openUrl(url));
}
