/** Serialises this page as a self-contained SVG image, which the browser can draw on a canvas. */
import { encodeBase64 } from '@/models/encoding';

const CSS_URL_PATTERN = /url\("(.+?)"\)/;
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

function listCssRules(): CSSRule[] {
  return [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
}

/** Returns the page's font rules with the files inlined, because an SVG image loads no URL. */
export async function inlineFontRules(): Promise<string> {
  const fontRules = listCssRules().filter((rule) => rule instanceof CSSFontFaceRule);
  const inlinedRules = fontRules.map(async ({ cssText }) => {
    const response = await fetch(CSS_URL_PATTERN.exec(cssText)?.[1] ?? '');
    const base64 = encodeBase64(new Uint8Array(await response.arrayBuffer()));
    return cssText.replace(CSS_URL_PATTERN, `url("data:font/ttf;base64,${base64}")`);
  });
  return (await Promise.all(inlinedRules)).join('');
}

function encodeFrame(source: CanvasImageSource, width: number, height: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  return `url("${canvas.toDataURL('image/jpeg')}")`;
}

/** Copies what `cloneNode` omits: field values, scroll offsets and pictures. */
function copyLiveState(source: Element, clone: HTMLElement): void {
  if (source instanceof HTMLTextAreaElement) clone.textContent = source.value;
  if (source instanceof HTMLInputElement) clone.setAttribute('value', source.value);
  if (source instanceof HTMLVideoElement && source.videoWidth > 0) {
    const frame = encodeFrame(source, source.videoWidth, source.videoHeight);
    clone.style.background = `${frame} center / cover`;
  }
  // react-native-web shows an image as the background of the element before a hidden `img`.
  const imageView = clone.previousElementSibling;
  if (
    source instanceof HTMLImageElement &&
    source.naturalWidth &&
    imageView instanceof HTMLElement
  ) {
    const height = (source.width * source.naturalHeight) / source.naturalWidth;
    imageView.style.backgroundImage = encodeFrame(source, source.width, height);
  }
  if (source.scrollTop !== 0 || source.scrollLeft !== 0) {
    for (const child of clone.querySelectorAll<HTMLElement>(':scope > *')) {
      child.style.translate = `${-source.scrollLeft}px ${-source.scrollTop}px`;
    }
  }
}

export function serializePage(fontRules: string): string {
  const body = document.body.cloneNode(true) as HTMLElement;
  const clones = body.querySelectorAll<HTMLElement>('*');
  document.body.querySelectorAll('*').forEach((source, index) => {
    copyLiveState(source, clones.item(index));
  });

  const styleRules = listCssRules().filter((rule) => !(rule instanceof CSSFontFaceRule));
  const style = document.createElement('style');
  // An image shows the first frame of each CSS animation, which is often transparent.
  style.append(fontRules, ...styleRules.map((rule) => rule.cssText), '*{animation:none!important}');
  body.append(style);

  const size = `width="${innerWidth}" height="${innerHeight}"`;
  const content = new XMLSerializer().serializeToString(body);
  return `<svg xmlns="${SVG_NAMESPACE}" ${size}><foreignObject ${size}>${content}</foreignObject></svg>`;
}
