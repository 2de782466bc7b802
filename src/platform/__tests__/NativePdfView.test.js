import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import NativePdfView from '../NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderPdfProps(props) {
  render(<NativePdfView uri="file:///contract.pdf" {...props} />);
  return Pdf.mock.lastCall[0];
}

test('the library gets the local file, with certificate checks on', () => {
  expect(renderPdfProps()).toMatchObject({
    source: { uri: 'file:///contract.pdf' },
    trustAllCerts: false,
  });
});

test('a loaded document reports its page count', () => {
  const onLoad = jest.fn();

  renderPdfProps({ onLoad }).onLoadComplete(7, '/contract.pdf', { width: 595, height: 842 });

  expect(onLoad).toHaveBeenCalledWith(7);
});

test.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/contract.pdf', 'corrupt'],
])('the native error "%s" is reported as %s', (message, expectedProblem) => {
  const onError = jest.fn();

  renderPdfProps({ onError }).onError(new Error(message));

  expect(onError).toHaveBeenCalledWith(expectedProblem);
});
