import { renderHook } from '@testing-library/react-native';
import i18n from '../i18n';
import { useErrorMessages } from './useErrorMessages';

function renderErrorMessages() {
  i18n.changeLanguage('en');
  return renderHook(useErrorMessages).result.current;
}

test('hides the technical message of an unexpected error', () => {
  expect(renderErrorMessages().getErrorMessage(new TypeError('x'))).toBe(
    'Something went wrong. Please try again.',
  );
});

test('gives a general message for a validation message that is no key', () => {
  expect(
    renderErrorMessages().getValidationMessage(
      'Invalid input: expected string',
    ),
  ).toBe('Check this field.');
});
