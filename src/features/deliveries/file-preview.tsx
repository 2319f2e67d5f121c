import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image, type ImageStyle } from 'expo-image';
import { strFromU8 } from 'fflate';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { messageOf } from '@/domain/errors';
import { openDelivered, type DeliveryFile } from '@/library/deliveries';
import { useLibrary } from '@/parts/library-context';
import { useFileUri } from '@/parts/photo-view';
import { Tile } from '@/parts/product-summary';
import { useAction } from '@/parts/use-action';
import type { LocalFile } from '@/platform/files/types';
import { prepareShare } from '@/platform/share';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius } from '@/ui/tokens';

function useContent(file: DeliveryFile): UseQueryResult<{ opened: LocalFile; text: string }> {
  const library = useLibrary();
  return useQuery({
    queryKey: ['delivered', file.id],
    structuralSharing: false,
    async queryFn() {
      const opened = await openDelivered(library, file);
      return {
        opened,
        text: file.kind === 'notes' ? strFromU8(await opened.read(0, opened.size)) : '',
      };
    },
  });
}

function FileImage({
  file,
  alt,
  style,
}: {
  file: DeliveryFile;
  alt: string;
  style: ImageStyle;
}): ReactNode {
  const uri = useFileUri(useContent(file).data?.opened);
  return (
    <Image
      accessibilityLabel={alt}
      source={uri}
      recyclingKey={file.id}
      cachePolicy="memory"
      style={[{ borderRadius: radius.photo }, style]}
    />
  );
}

export function FileThumbnail({ file }: { file: DeliveryFile | undefined }): ReactNode {
  const size = { width: 64, height: 64 };
  if (!file || file.kind === 'notes') return <Tile picture={null} icon={FileText} style={size} />;
  return <FileImage file={file} alt="" style={size} />;
}

export function FilePreview({ file, close }: { file: DeliveryFile; close: () => void }): ReactNode {
  const { data, error } = useContent(file);
  const share = useAction(async (library) => {
    const mimeType = file.kind === 'notes' ? 'text/plain' : 'image/jpeg';
    const send = await prepareShare({
      name: file.name,
      mimeType,
      content: await openDelivered(library, file),
    });
    await send();
  });
  return (
    <Sheet
      title={file.name}
      onClose={close}
      footer={<Button grow kind="primary" icon={Share} label="Share" onPress={share.run} />}
    >
      {error && <Notice tone="danger" text={messageOf(error)} />}
      {file.width && file.height ? (
        <FileImage
          file={file}
          alt={file.name}
          style={{ width: '100%', aspectRatio: file.width / file.height }}
        />
      ) : (
        <Text selectable>{data?.text}</Text>
      )}
    </Sheet>
  );
}
