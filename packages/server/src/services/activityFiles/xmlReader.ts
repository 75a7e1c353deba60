// Streams the elements of an XML activity file to the reader for its root
// element, without building a tree.

import { Readable } from 'node:stream';
import { DecodeStream } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import { FileError, type ActivityFile } from './activityFile';

export type XmlAttributes = Partial<Record<string, string>>;

/** Element names arrive without their namespace prefix. */
export interface ElementReader {
  readonly file: ActivityFile;
  openElement(name: string, attributes: XmlAttributes): void;
  /** `text` is the trimmed content of an element without children. */
  closeElement(
    name: string,
    parentName: string | undefined,
    text: string
  ): void;
}

/** Returns null when `rootName` is not that of a supported format. */
type ReaderFactory = (rootName: string) => ElementReader | null;

// The parser's cost per element grows with the depth. Real files stay under 12.
const MAX_ELEMENT_DEPTH = 64;
const CHUNK_BYTES = 2 ** 15;

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

function* splitIntoChunks(content: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
  }
}

/** Decodes in chunks, because the whole text can take twice the file's size. */
function decodeText(content: Buffer): AsyncIterable<string> {
  return Readable.from(splitIntoChunks(content)).pipe(
    new DecodeStream({ defaultEncoding: 'utf-8' })
  );
}

export async function readXmlFile(
  content: Buffer,
  createReader: ReaderFactory
): Promise<ActivityFile> {
  const openNames: string[] = [];
  let reader: ElementReader | null | undefined;
  let text = '';

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = getLocalName(qualifiedName);
        reader ??= createReader(name);
        if (!reader) {
          throw new FileError('unsupported', 'unknown XML root element');
        }
        openNames.push(name);
        if (openNames.length > MAX_ELEMENT_DEPTH) {
          throw new FileError(
            'corrupt',
            `XML depth exceeds ${MAX_ELEMENT_DEPTH}`
          );
        }
        reader.openElement(name, attributes);
        text = '';
      },
      ontext(chunk) {
        text += chunk;
      },
      onclosetag() {
        const name = openNames.pop() ?? '';
        reader?.closeElement(name, openNames.at(-1), text.trim());
        text = '';
      },
    },
    { xmlMode: true }
  );
  // parser.end() would close the open elements and so hide a truncated file.
  for await (const chunk of decodeText(content)) {
    parser.write(chunk);
  }

  if (!reader || openNames.length > 0) {
    throw new FileError('corrupt', 'XML has no complete root element');
  }
  return reader.file;
}
