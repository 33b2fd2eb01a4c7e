import { clampNumber, type Frame } from '../../src/models/geometry';
import type { CropOptions } from '../../src/platform/ImagePicker';
import './cropDialog.css';

const DIALOG_MARKUP = `
<div class="crop-stage">
  <div class="crop-frame" data-testid="crop-frame">
    <div class="crop-handle" data-testid="crop-handle"></div>
  </div>
</div>
<form method="dialog">
  <button value="cancel">Cancel</button>
  <button value="choose">Choose</button>
</form>`;

/** The shortest side of the frame, as a fraction of the image's shorter side. */
const MIN_FRAME_FRACTION = 0.1;

/** Stands in for the phone's crop screen. Resolves to a frame in the image's pixels, or null when cancelled. */
export function showCropDialog(
  image: HTMLImageElement,
  { width, height, isAspectRatioLocked }: CropOptions,
): Promise<Frame | null> {
  const { naturalWidth, naturalHeight } = image;
  const minLength = MIN_FRAME_FRACTION * Math.min(naturalWidth, naturalHeight);
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'crop-dialog';
  dialog.innerHTML = DIALOG_MARKUP;
  const frameElement = dialog.querySelector('.crop-frame') as HTMLElement;
  frameElement.before(image);

  function fitAspectRatio({ x, y, w, h }: Frame): Frame {
    const scale = Math.min(w / width, h / height);
    return { x, y, w: width * scale, h: height * scale };
  }

  function moveFrame({ x, y, w, h }: Frame, dx: number, dy: number): Frame {
    return {
      x: clampNumber(x + dx, 0, naturalWidth - w),
      y: clampNumber(y + dy, 0, naturalHeight - h),
      w,
      h,
    };
  }

  function resizeFrame({ x, y, w, h }: Frame, dx: number, dy: number): Frame {
    const resized = {
      x,
      y,
      w: clampNumber(w + dx, minLength, naturalWidth - x),
      h: clampNumber(h + dy, minLength, naturalHeight - y),
    };
    return isAspectRatioLocked ? fitAspectRatio(resized) : resized;
  }

  let frame = fitAspectRatio({ x: 0, y: 0, w: naturalWidth, h: naturalHeight });

  function setFrame(nextFrame: Frame): void {
    frame = nextFrame;
    Object.assign(frameElement.style, {
      left: `${(100 * frame.x) / naturalWidth}%`,
      top: `${(100 * frame.y) / naturalHeight}%`,
      width: `${(100 * frame.w) / naturalWidth}%`,
      height: `${(100 * frame.h) / naturalHeight}%`,
    });
  }

  frameElement.onpointerdown = start => {
    const startFrame = frame;
    const changeFrame = start.target === frameElement ? moveFrame : resizeFrame;
    const scale = naturalWidth / image.clientWidth;
    frameElement.setPointerCapture(start.pointerId);
    frameElement.onpointermove = ({ x, y }) =>
      setFrame(
        changeFrame(startFrame, (x - start.x) * scale, (y - start.y) * scale),
      );
  };
  frameElement.onlostpointercapture = () => {
    frameElement.onpointermove = null;
  };

  setFrame(
    moveFrame(
      frame,
      (naturalWidth - frame.w) / 2,
      (naturalHeight - frame.h) / 2,
    ),
  );
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'choose' ? frame : null);
    };
  });
}
