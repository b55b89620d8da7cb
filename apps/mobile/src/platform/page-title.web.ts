import { productName } from '@vqc/ui/mark';

export function setPageTitle(title: string): void {
  document.title = title === productName ? title : `${title} · ${productName}`;
}
