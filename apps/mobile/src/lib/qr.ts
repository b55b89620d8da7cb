// Reach this only through `import()`: with a second way in, Metro puts uqr into every first load.
export { qrPicture } from '@vqc/ui/qr';
export { renderSVG } from 'uqr';
