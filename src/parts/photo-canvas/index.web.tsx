import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { lazy, Suspense, type ReactNode } from 'react';
import type { CanvasProps } from './canvas';

// Skia is megabytes of WebAssembly, so it loads when it is first needed, and before its own modules.
const LookCanvas = lazy(async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => wasm });
  return import('./canvas');
});

/** Skia paints sRGB but labels its canvas Display P3, which would show every colour too vivid. */
function keepSrgb(holder: HTMLDivElement | null): void {
  const gl = holder?.querySelector('canvas')?.getContext('webgl2');
  if (!gl) return;
  gl.drawingBufferColorSpace = 'srgb';
  Object.defineProperty(gl, 'drawingBufferColorSpace', { value: 'srgb', writable: true });
}

let webGl: boolean | undefined;

/** Without WebGL it draws nothing, and the JPEG beneath it shows each change on release. */
export function PhotoCanvas(props: CanvasProps): ReactNode {
  return (
    hasWebGl() && (
      <Suspense>
        <div ref={keepSrgb}>
          <LookCanvas {...props} />
        </div>
      </Suspense>
    )
  );
}

function hasWebGl(): boolean {
  return (webGl ??= document.createElement('canvas').getContext('webgl2') !== null);
}
