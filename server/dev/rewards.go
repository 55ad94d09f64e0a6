package main

import (
	"context"

	"gorm.io/gorm"

	"treadle/server/internal/reward"
)

var demoRewards = []reward.Reward{
	{Title: "Sticker pack", Description: "Six vinyl stickers for your laptop or water bottle.", Cost: 5, Stock: 1000},
	{Title: "Coffee voucher", Description: "One hot drink of your choice, sent by e-mail.", Cost: 50, Stock: 200},
	{Title: "Walking socks", Description: "A cushioned pair for long days on the belt.", Cost: 400, Stock: 0},
	{Title: "Belt care kit", Description: "Silicone lubricant, an applicator and a cleaning cloth.", Cost: 900, Stock: 25},
	{Title: "Floor mat", Description: "Keeps your pad quiet and your floor unmarked.", Cost: 5000, Stock: 3},
}

// loadDemoRewards fills an empty catalogue. The HTTP API has no route that adds a reward.
func loadDemoRewards(ctx context.Context, db *gorm.DB) error {
	if existing, err := reward.ListRewards(ctx, db); err != nil || len(existing) > 0 {
		return err
	}
	for _, item := range demoRewards {
		item.IsActive = true
		if _, err := reward.AddReward(ctx, db, item); err != nil {
			return err
		}
	}
	return nil
}
