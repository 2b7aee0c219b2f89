import { AppText } from '@/components/ui/app-text';

type HeaderTitlesProps = { title: string; subtitle?: string };

/** The title and subtitle of a stack screen or a sheet. */
export function HeaderTitles({ title, subtitle }: HeaderTitlesProps) {
  return (
    <>
      <AppText variant="heading2" role="heading" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </>
  );
}
