package catalog

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/model"
)

// RefreshIdeas stores the shop's own price and image for each idea that has a product URL, and
// writes one line per idea and a summary to progress. It requests one page at a time. An idea
// whose page is unreadable keeps its values; that is an error only when no page was readable.
func (c *Catalog) RefreshIdeas(ctx context.Context, fetcher *linkpreview.Fetcher, progress io.Writer) error {
	ideas := slices.DeleteFunc(slices.Clone(c.ideas), func(idea bundledIdea) bool { return idea.linkType != linkTypeProduct })
	refreshedCount := 0
	for index, idea := range ideas {
		label := fmt.Sprintf("[%d/%d] %s", index+1, len(ideas), idea.names[model.LocaleEnglish])
		override, err := fetchOverride(ctx, fetcher, idea.URL)
		if ctx.Err() != nil {
			return fmt.Errorf("stopped after %d of %d ideas, whose results are saved: %w", index, len(ideas), ctx.Err())
		}
		if err != nil {
			fmt.Fprintf(progress, "%s: failed at %s: %v\n", label, idea.URL, err)
			continue
		}
		if err := c.store.SaveIdeaOverride(ctx, override); err != nil {
			return err
		}
		refreshedCount++
		fmt.Fprintf(progress, "%s: %s\n", label, describeOverride(override))
	}
	fmt.Fprintf(progress, "%d refreshed, %d failed\n", refreshedCount, len(ideas)-refreshedCount)
	if refreshedCount == 0 {
		return errors.New("no product page was readable")
	}
	return nil
}

func fetchOverride(ctx context.Context, fetcher *linkpreview.Fetcher, url string) (model.IdeaOverride, error) {
	preview, err := fetcher.FetchPreview(ctx, url)
	if err != nil {
		return model.IdeaOverride{}, err
	}
	if preview.PriceISK == nil && preview.ImageKey == nil {
		return model.IdeaOverride{}, errors.New("the page has neither an ISK price nor a usable image")
	}
	return model.IdeaOverride{URL: url, PriceISK: preview.PriceISK, ImageKey: preview.ImageKey}, nil
}

func describeOverride(override model.IdeaOverride) string {
	switch {
	case override.PriceISK == nil:
		return "no price, image saved"
	case override.ImageKey == nil:
		return fmt.Sprintf("%d ISK, no image", *override.PriceISK)
	default:
		return fmt.Sprintf("%d ISK, image saved", *override.PriceISK)
	}
}
