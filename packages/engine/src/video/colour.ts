import type { VideoInfo } from './probe-video.ts';

/** The brightness, in nits, at which HDR video carries ordinary white (ITU-R BT.2408). */
const REFERENCE_WHITE_NITS = 203;

/**
 * An ffmpeg filter chain that ends in 8-bit 4:2:0, and turns HDR into BT.709 on the way. Tones up to near white are
 * kept and only highlights are compressed. It is slow for HDR, so scale down before it.
 */
export function toSdrFilter({ isHdr, colour }: VideoInfo): string {
  if (!isHdr) return 'format=yuv420p';
  const source = `tin=${colour.transfer}:pin=${colour.primaries ?? 'bt2020'}:min=${colour.matrix ?? 'bt2020nc'}`;
  return [
    `zscale=${source}:t=linear:p=bt709:npl=${REFERENCE_WHITE_NITS}`,
    'format=gbrpf32le',
    'tonemap=mobius:param=0.7:peak=5:desat=0',
    'zscale=tin=linear:pin=bt709:t=bt709:p=bt709:m=bt709:r=tv',
    'format=yuv420p',
  ].join(',');
}
