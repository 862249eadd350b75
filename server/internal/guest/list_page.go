package guest

import (
	"fmt"
	"html/template"
	"slices"
	"sync"

	"oskastund/server/internal/model"
)

const (
	// aboveFoldCardCount is the number of cards whose images load at once: a phone's first row.
	aboveFoldCardCount = 2
	// firstPaintCardCount is the number of cards that fill a large screen.
	firstPaintCardCount = 24
)

type bankDetails struct {
	Account   string
	Kennitala string
	Note      string
}

// listPage is the data of the guest page and the member view.
type listPage struct {
	page
	Slug            string
	Path            string
	Version         int64
	Greeting        string
	Bank            *bankDetails
	IsArchived      bool
	IsMemberView    bool
	IsFullyReserved bool
	ItemCount       int
	Cards           []template.HTML
	personalization
}

// personalization is all that differs between two guests' pages in one language.
type personalization struct {
	Own          *ownReservations
	Confirmation *confirmation
	Filter       listFilter
	IsCancelled  bool
	// IsPartial omits the CSS and the unchanged cards, which the browser has already.
	IsPartial bool
}

// Revision identifies the shared markup of a page. The script sends it back as the parameter "since".
func (p listPage) Revision() string { return fmt.Sprintf("%d-%s", p.Version, p.Language) }

type renderedCard struct {
	view cardView
	html template.HTML
	// isUnchanged means that the previously rendered version had the same card.
	isUnchanged bool
}

// renderedList is one content version of a list in one language. It is immutable, and holds no guest's state.
type renderedList struct {
	list  model.GiftList
	cards []renderedCard
	// basePage lacks Cards and personalization.
	basePage listPage
	// getGzipPage returns the complete page without personalization, which it renders once.
	getGzipPage func() ([]byte, error)
	// updatableRevision is the only revision that may receive a partial page, or "".
	updatableRevision string
}

// renderList takes the unchanged cards from previous, which may be nil.
func renderList(key listKey, list model.GuestList, publicURL string, previous *renderedList) (*renderedList, error) {
	cards, err := renderCards(key, list, previous)
	if err != nil {
		return nil, err
	}
	rendered := &renderedList{list: list.GiftList, cards: cards, basePage: newListPage(key, list.GiftList, publicURL)}
	rendered.basePage.ItemCount = len(cards)
	rendered.basePage.IsFullyReserved = !slices.ContainsFunc(cards, func(card renderedCard) bool { return card.view.Remaining > 0 })

	rendered.updatableRevision = findUpdatableRevision(previous, rendered)
	rendered.getGzipPage = sync.OnceValues(rendered.renderGzipPage)
	return rendered, nil
}

func (l *renderedList) renderGzipPage() ([]byte, error) {
	data, err := l.buildPage(personalization{})
	if err != nil {
		return nil, err
	}
	return renderGzipTemplate(data.Language, "list", data)
}

// findUpdatableRevision returns the revision of previous when a partial page can turn it into next, and otherwise "".
// The versions must be consecutive: two writes can leave a card equal and still change whose reservation it holds.
func findUpdatableRevision(previous, next *renderedList) string {
	if previous == nil || previous.list.ContentVersion+1 != next.list.ContentVersion ||
		previous.list.Theme != next.list.Theme || len(previous.cards) != len(next.cards) {
		return ""
	}
	return previous.basePage.Revision()
}

func renderCards(key listKey, list model.GuestList, previous *renderedList) ([]renderedCard, error) {
	previousCards := map[string]*renderedCard{}
	if previous != nil {
		for index, card := range previous.cards {
			previousCards[card.view.ID] = &previous.cards[index]
		}
	}
	cards := make([]renderedCard, len(list.Items))
	for index, item := range list.Items {
		view := cardView{
			itemView:    newItemView(key.language, item.Item),
			Remaining:   item.Quantity - item.ReservedUnits,
			IsReadOnly:  list.Status == model.ListArchived,
			IsPreview:   key.isMemberView,
			IsAboveFold: index < aboveFoldCardCount,
		}
		if key.isMemberView {
			view.Remaining = item.Quantity
		}
		if card := previousCards[item.ID]; card != nil && card.view == view {
			cards[index] = renderedCard{view: view, html: card.html, isUnchanged: true}
			continue
		}
		html, err := renderCard(view, nil)
		if err != nil {
			return nil, err
		}
		cards[index] = renderedCard{view: view, html: template.HTML(html)}
	}
	return cards, nil
}

func newListPage(key listKey, list model.GiftList, publicURL string) listPage {
	// The language links are relative, because the member view has two addresses.
	data := listPage{
		page:         newThemedPage(key.language, list, "?"),
		Slug:         list.Slug,
		Path:         getListPath(list.Slug),
		Version:      list.ContentVersion,
		Greeting:     getValueOrZero(list.Greeting),
		IsArchived:   list.Status == model.ListArchived,
		IsMemberView: key.isMemberView,
	}
	data.LinkCard = buildLinkCardTags(key.language, buildLinkCard(key.language, list), list.ShareURL(publicURL))
	if list.BankAccount != nil && list.BankKennitala != nil {
		kennitala := *list.BankKennitala
		data.Bank = &bankDetails{Account: *list.BankAccount, Kennitala: kennitala[:6] + "-" + kennitala[6:], Note: getValueOrZero(list.BankNote)}
	}
	return data
}

// buildPage renders only the cards on which the guest holds reservations.
func (l *renderedList) buildPage(personal personalization) (listPage, error) {
	reservationsByItemID := personal.Own.groupByItemID()
	cards := make([]template.HTML, 0, len(l.cards))
	for _, card := range l.cards {
		if reservations := reservationsByItemID[card.view.ID]; reservations != nil {
			html, err := renderCard(card.view, reservations)
			if err != nil {
				return listPage{}, err
			}
			cards = append(cards, template.HTML(html))
		} else if !personal.IsPartial || !card.isUnchanged {
			cards = append(cards, card.html)
		}
	}
	data := l.basePage
	data.Cards, data.personalization = cards, personal
	// A personalized page can be filtered or scrolled to any card, so only the shared one is painted early.
	if personal == (personalization{}) && len(cards) > firstPaintCardCount {
		data.FirstPaintID = "item-" + l.cards[firstPaintCardCount-1].view.ID
	}
	if personal.IsPartial {
		data.Style.CSS = ""
	}
	if personal.IsCancelled {
		data.Toast = translate(data.Language, "own.cancelled")
	}
	return data, nil
}

func (l *renderedList) findCard(itemID string) (card cardView, isFound bool) {
	index := slices.IndexFunc(l.cards, func(card renderedCard) bool { return card.view.ID == itemID })
	if index < 0 {
		return cardView{}, false
	}
	return l.cards[index].view, true
}

func getListPath(slug string) string { return "/l/" + slug }
