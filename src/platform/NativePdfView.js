// Shows a local PDF with react-native-pdf.

import Pdf from 'react-native-pdf';

/**
 * Calls `onLoad(pageCount)`, `onPageChange(pageNumber)`, and `onError` with `password` or `corrupt`.
 * On both platforms, only the error's message identifies a missing or wrong password.
 */
export default function NativePdfView({ uri, password, onLoad, onPageChange, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={({ message }) => onError(/password/i.test(message) ? 'password' : 'corrupt')}
      style={style}
    />
  );
}
