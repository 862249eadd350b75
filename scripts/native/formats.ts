import assert from 'node:assert/strict';
import { XMLValidator } from 'fast-xml-parser';
import { parse, parseOpenStep } from 'plist';
import { readText } from './project';

/** Returns the text of the file, which must be well-formed XML. */
export function readXml(path: string): string {
  const text = readText(path);
  const result = XMLValidator.validate(text);
  if (result !== true) {
    assert.fail(`${path}:${result.err.line}: ${result.err.msg}`);
  }
  return text;
}

export function readPlist<Content>(path: string): Content {
  return parse(readXml(path)) as Content;
}

/** A .strings file is the body of an OpenStep dictionary. */
export function readStrings(path: string): Record<string, string> {
  return parseOpenStep(`{${readText(path)}}`) as Record<string, string>;
}

/** Returns the first capture group of every match of `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
