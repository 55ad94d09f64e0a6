// Package media stores photos in a private S3 bucket. An upload belongs to one user and is attached
// to at most one post or avatar. Its ID is also its object key.
package media

import (
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/apperror"
	"treadle/server/internal/outbox"
)

// DeleteUploadJob is handled by Service.DeleteUnattachedUpload. Its subject is an upload ID.
const DeleteUploadJob outbox.Kind = "delete_upload"

type upload struct {
	ID         string
	UserID     string
	IsAttached bool
}

// Attach marks the user's own unattached upload as used. The empty uploadID means no photo. Any
// other gives an InvalidRequest error for field.
func Attach(tx *gorm.DB, userID, uploadID, field string) error {
	if uploadID == "" {
		return nil
	}
	update := tx.Model(&upload{}).Where("id = ? AND user_id = ? AND NOT is_attached", uploadID, userID).Update("is_attached", true)
	if update.Error != nil {
		return fmt.Errorf("attach upload %s: %w", uploadID, update.Error)
	}
	if update.RowsAffected == 0 {
		return apperror.NewInvalidField(field, "That photo is no longer available. Please choose it again.")
	}
	return nil
}

// Delete makes an upload unavailable and schedules the deletion of its object. The empty uploadID
// means no photo.
func Delete(tx *gorm.DB, uploadID string) error {
	if uploadID == "" {
		return nil
	}
	if err := tx.Delete(&upload{ID: uploadID}).Error; err != nil {
		return fmt.Errorf("delete upload %s: %w", uploadID, err)
	}
	return outbox.Add(tx, outbox.Job{Kind: DeleteUploadJob, SubjectID: uploadID})
}

// DeleteUserUploads calls Delete for each upload of a user whose row is locked.
func DeleteUserUploads(tx *gorm.DB, userID string) error {
	var uploadIDs []string
	if err := tx.Model(&upload{}).Where("user_id = ?", userID).Pluck("id", &uploadIDs).Error; err != nil {
		return fmt.Errorf("select the uploads of user %s: %w", userID, err)
	}
	for _, uploadID := range uploadIDs {
		if err := Delete(tx, uploadID); err != nil {
			return err
		}
	}
	return nil
}

func hasUpload(db *gorm.DB, uploadID string) (bool, error) {
	var rowCount int64
	if err := db.Model(&upload{}).Where("id = ?", uploadID).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("select upload %s: %w", uploadID, err)
	}
	return rowCount > 0, nil
}
