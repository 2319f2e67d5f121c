import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { pickAndImport, type ImportTarget } from '@/parts/importing';
import { useAction } from '@/parts/use-action';
import { openCameraSettings } from '@/platform/camera';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/feedback';
import { goBack } from '@/ui/screen';
import { toast } from '@/ui/toast';

interface Props {
  /** Null when the permission is denied. */
  failure: string | null;
  target: ImportTarget;
  retry: () => void;
}

export function CameraUnavailable({ failure, target, retry }: Props): ReactNode {
  const add = useAction(async (library) => {
    if ((await pickAndImport(library, target)).length > 0) goBack();
  });
  const openSettings = async (): Promise<void> => {
    if (!(await openCameraSettings()))
      toast('Allow the camera from the icon beside the address bar, then try again.');
  };
  return (
    <EmptyState
      icon={CameraOff}
      title={failure === null ? 'Camera access is off' : 'The camera did not start'}
      text={`${failure ?? 'Allow the camera to shoot with your reference laid over it.'} You can still import photos.`}
    >
      {failure === null && <Button kind="primary" label="Open settings" onPress={openSettings} />}
      <Button label="Import" onPress={add.run} />
      <Button kind="quiet" label="Try again" onPress={retry} />
    </EmptyState>
  );
}
