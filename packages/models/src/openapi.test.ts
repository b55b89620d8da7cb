import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { openApiDocument } from './openapi';

test('docs/openapi.json is current ("npm run openapi" writes it)', async () => {
  const document = openApiDocument({ title: 'Virtual Queue Counter', version });
  await expect(`${JSON.stringify(document, null, 2)}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
