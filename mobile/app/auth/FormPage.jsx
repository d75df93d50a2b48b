import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SunnyPage } from '../../components/SunnyPage';

/** A yellow page around a form, with its retry banner and its button in the footer. */
export const FormPage = ({ form, action, children, ...page }) => (
  <SunnyPage
    {...page}
    footer={
      <>
        <ErrorBanner error={form.error} onRetry={form.submit} />
        <Button title={action} variant="welcome" busy={form.busy} onPress={form.submit} />
      </>
    }
  >
    <Card color="sheet" gap={12}>
      {children}
    </Card>
  </SunnyPage>
);
