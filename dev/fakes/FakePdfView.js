// A stand-in for the native PDF view. It opens the files of `buildSamplePdf`.

import range from 'lodash/range';
import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { decodeDataUri } from './dataUri';

const LINE_WIDTHS = ['100%', '94%', '98%', '60%', '0%', '96%', '100%', '88%', '97%', '42%'];

function parseSamplePdf(uri) {
  try {
    return JSON.parse(decodeDataUri(uri).split('\n')[1]);
  } catch {
    return null;
  }
}

/** Takes the props of the app's PdfView service. */
export default function FakePdfView({ uri, password, onLoad, onError, style }) {
  const pdf = parseSamplePdf(uri);
  const reportOutcome = useEffectEvent(() => {
    if (!pdf) onError('corrupt');
    else if (pdf.password && pdf.password !== password) onError('password');
    else onLoad(pdf.pageCount);
  });
  useEffect(() => {
    reportOutcome();
  }, [uri, password]);

  return (
    <ScrollView style={style} contentContainerStyle={styles.pages}>
      {range(pdf?.pageCount ?? 0).map((pageIndex) => (
        <View key={pageIndex} style={styles.page}>
          <Text style={styles.heading}>Service agreement</Text>
          {LINE_WIDTHS.map((width, lineIndex) => (
            <View key={lineIndex} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { gap: 10 },
  page: { aspectRatio: 210 / 297, gap: 16, padding: 36, backgroundColor: '#FFFFFF' },
  heading: { fontSize: 20, fontWeight: '700', color: '#33302B' },
  line: { height: 7, backgroundColor: '#D9D9DE' },
});
