import 'ws';

// ws exports its framer, but its published types leave it out.
declare module 'ws' {
  const Sender: {
    frame: (data: Buffer, options: { fin: boolean; opcode: number; mask: false }) => Buffer[];
  };
}
