import { h, options } from 'preact';

const isText = (child: unknown): child is string | number =>
  typeof child === 'string' || typeof child === 'number';

/**
 * A browser that translates a page swaps its text nodes for others, and Preact would go on changing
 * the ones that are gone. So each text gets an element, and is set as that element's content.
 */
export function surviveTranslation(): void {
  options.vnode = ({ type, props }) => {
    if (typeof type !== 'string') return;
    const { children } = props;
    if (isText(children)) Object.assign(props, { children: null, textContent: children });
    else if (Array.isArray(children)) {
      props.children = children.map((child) => (isText(child) ? h('span', null, child) : child));
    }
  };
}
