let frame: HTMLIFrameElement | undefined;

/** In a browser expo-print prints the app's own page, so this one gets a frame to itself. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  frame = document.createElement('iframe');
  frame.title = 'Page to print';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  frame.onload = () => frame?.contentWindow?.print();
  document.body.append(frame);
}
