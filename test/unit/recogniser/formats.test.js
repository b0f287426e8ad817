import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createStrokeDecoder, createStrokeEncoder } from '../../../dev/browser/recogniser/strokeTransfer.js';
import { parseSamples } from '../../../dev/recognition/parseSamples.js';
import { parseCharacterList } from '../../../recogniser/modelFiles.js';

const STROKES = [[[0, 0]], [[1, 1]], [[2, 2]]];
const strokesArbitrary = fc.array(fc.constantFrom(...STROKES));

describe('parseCharacterList', () => {
  it('returns each line with either line ending', () => {
    const charactersArbitrary = fc.array(fc.constantFrom('a', '\u3000', '李', '🙂', '"'));
    fc.assert(fc.property(charactersArbitrary, fc.constantFrom('\n', '\r\n'), (characters, lineEnding) => {
      expect(parseCharacterList(characters.join(lineEnding) + lineEnding)).toEqual(characters);
    }));
  });
});

describe('parseSamples', () => {
  it('parses serialised samples', () => {
    fc.assert(fc.property(fc.array(fc.record({ id: fc.string(), strokes: strokesArbitrary })), (samples) => {
      expect(parseSamples(samples.map((sample) => `${JSON.stringify(sample)}\n`).join(''))).toEqual(samples);
    }));
  });

  it('names the line that is not JSON', () => {
    expect(() => parseSamples('{"id":1,"strokes":[]}\n\n{')).toThrow('line 3: not valid JSON');
  });

  it('names the invalid field', () => {
    expect(() => parseSamples('{"id":1,"strokes":[[[1,"x"]]]}')).toThrow('line 1: strokes.0.0.1');
  });
});

describe('stroke transfer', () => {
  it('reproduces any sequence of pages', () => {
    fc.assert(fc.property(fc.array(strokesArbitrary), (pages) => {
      expect(pages.map(createStrokeEncoder()).map(createStrokeDecoder())).toEqual(pages);
    }));
  });

  it('sends only the strokes added since the previous page', () => {
    const encodeStrokes = createStrokeEncoder();
    encodeStrokes(STROKES.slice(0, 2));
    expect(encodeStrokes(STROKES).addedStrokes.map(([, points]) => points)).toEqual([STROKES[2]]);
  });
});
