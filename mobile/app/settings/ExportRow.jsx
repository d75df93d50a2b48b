import { ListRow } from '../../components/ListRow';
import { useExport } from '../../hooks/export';

export function ExportRow() {
  const { exporting, exportAll } = useExport();
  return (
    <ListRow
      icon="download-outline"
      title="Export transactions"
      detail={exporting ? 'Preparing your file…' : 'A CSV for Excel or Sheets'}
      aria-busy={exporting}
      disabled={exporting}
      onPress={exportAll}
    />
  );
}
